export const legal = {
  version: 'Versão {{version}}',
  terms: {
    title: 'Termos de Uso',
    summary:
      'O Passada ajuda você a treinar, mas não substitui um médico nem um profissional de educação física.',
    sections: [
      {
        title: 'O que é o Passada',
        body: 'Um aplicativo que monta planos de corrida de 8 semanas, guia e registra seus treinos e responde dúvidas com um treinador de inteligência artificial. Ao criar uma conta, você aceita estes termos.',
      },
      {
        title: 'Quem pode usar',
        body: 'Pessoas a partir de 14 anos. Quem tem menos de 18 precisa da concordância de um responsável. A conta é pessoal, e você cuida do acesso ao e-mail com que entra.',
      },
      {
        title: 'Sua saúde vem primeiro',
        body: 'Os planos são gerados automaticamente a partir das suas respostas e não são uma prescrição. Procure um médico antes de começar se você tem alguma doença, lesão ou sintoma, ou em caso de gravidez. Com dor no peito, desmaio ou falta de ar intensa, pare e ligue para o SAMU (192). Na rua, sua atenção ao trânsito vale mais do que qualquer aviso do aplicativo.',
      },
      {
        title: 'Inteligência artificial e medições',
        body: 'O treinador de IA pode errar e não faz diagnósticos. Ele só muda seu plano quando você aplica uma proposta. Distância, ritmo, cadência, calorias e previsões de tempo são estimativas e dependem do sinal de GPS e dos sensores do celular.',
      },
      {
        title: 'Assinatura Premium',
        body: 'O Premium é mensal ou anual, cobrado pela loja de aplicativos do seu celular, pelo preço mostrado antes da compra. O teste grátis de 7 dias vale uma vez por conta. A assinatura se renova sozinha até você cancelar na loja, e o acesso continua até o fim do período pago. Excluir a conta ou o aplicativo não cancela a assinatura.',
      },
      {
        title: 'Garantia de evolução',
        body: 'Depois de 28 dias de Premium, contando o teste, e pelo menos 8 corridas, você pode pedir a garantia uma vez. Comparamos o ritmo de treinos do mesmo tipo na semana 1 e nas semanas 3 e 4. Sem melhora, o pedido segue para o suporte. Quem decide e faz o reembolso é a loja. Seus direitos pelo Código de Defesa do Consumidor continuam valendo.',
      },
      {
        title: 'Uso justo',
        body: 'Há limites diários: 3 novos planos com IA depois do primeiro e 10 mensagens ao treinador, ou 100 no Premium. Não tente acessar dados de outras pessoas nem contornar esses limites.',
      },
      {
        title: 'Encerramento, mudanças e contato',
        body: 'Você pode exportar seus dados e excluir a conta no Perfil, quando quiser. Estes termos seguem a lei brasileira, e a versão em vigor fica sempre nesta tela. Para falar com a gente, use o Suporte, no Perfil.',
      },
    ],
  },
  privacy: {
    title: 'Política de Privacidade',
    summary:
      'Seus dados servem para o seu treino. Não vendemos dados, não mostramos anúncios e nenhum outro usuário vê suas corridas.',
    sections: [
      {
        title: 'O que guardamos',
        body: 'Seu e-mail, seu primeiro nome e, se você entra com o Google ou a Apple, os dados de perfil que eles informam; as respostas do questionário, como idade, peso, altura, sexo e lesões; seus planos, com as pausas e os motivos de treinos pulados; suas corridas, com percurso, cadência, esforço, cansaço e dores; as conversas com o treinador; seus ajustes e consentimentos; a situação da assinatura e o código da compra; e seus pedidos de suporte e de garantia.',
      },
      {
        title: 'Por que guardamos',
        body: 'Para prestar o serviço que você pediu: montar e ajustar o plano, registrar as corridas e devolver tudo quando você troca de celular. Dados de saúde são sensíveis pela Lei Geral de Proteção de Dados (LGPD), e só os tratamos com a sua autorização e, antes dos 18 anos, com a concordância de um responsável.',
      },
      {
        title: 'Localização, sensores e voz',
        body: 'Usamos a localização só enquanto a tela de corrida está aberta ou uma corrida está em andamento, inclusive nas pausas e com o celular bloqueado. No Premium, os sensores de movimento medem sua cadência durante a corrida. O mapa é desenhado pela Apple ou pelo Google, que recebem a região exibida. Os avisos por voz são lidos pelo sintetizador do seu celular.',
      },
      {
        title: 'Inteligência artificial',
        body: 'Só com a sua permissão, enviamos a um fornecedor de IA as respostas do questionário, com idade, peso, altura, sexo, lesões e o que você escreveu sobre elas. No chat, vão também o plano, as últimas 10 mensagens e o resumo das últimas 10 corridas, inclusive as importadas do app de saúde. Nunca enviamos o nome e o e-mail da sua conta nem suas coordenadas. Ao desligar a IA, nada mais é enviado, e o plano básico é montado no próprio celular.',
      },
      {
        title: 'App Saúde e Conexão Saúde',
        body: 'Se você ligar a sincronização, gravamos no app Saúde, da Apple, ou no Conexão Saúde (Health Connect) o horário, a distância e as calorias das suas corridas, sem o percurso. De lá, lemos o horário, a duração e a distância das corridas dos últimos 30 dias, que passam a fazer parte da sua conta. Esses dados nunca são usados para publicidade. O que já foi gravado lá só pode ser apagado lá.',
      },
      {
        title: 'Quem trabalha com a gente',
        body: 'O Google Firebase hospeda a conta e os dados. Um serviço de e-mail entrega o código de acesso. A Apple e o Google cuidam do login social e dos pagamentos, e não recebemos os dados do seu cartão. Esses fornecedores e o de IA podem tratar dados fora do Brasil. Nossa equipe de suporte lê seus pedidos de suporte e de garantia e as respostas do treinador que você denuncia.',
      },
      {
        title: 'Por quanto tempo',
        body: 'Enquanto sua conta existir. De um registro que você apaga, fica só o identificador, para que outro celular não o traga de volta. Para não repetir um pedido, cada resposta da IA tem uma cópia que expira em um dia. O código de acesso vale por 10 minutos, e para evitar abusos guardamos por cerca de um dia uma versão embaralhada do e-mail e do endereço de rede que o pediu.',
      },
      {
        title: 'Retirar a autorização',
        body: 'Se você retirar a autorização para os dados de saúde, apagamos na hora seu perfil, planos, corridas, percursos, conversas e as cópias das respostas da IA, no servidor e neste celular. Outro celular com a sua conta apaga tudo isso quando se conectar. Continuam a conta, a assinatura e seus pedidos de suporte e de garantia.',
      },
      {
        title: 'Sair e excluir a conta',
        body: 'Ao sair da conta, seus dados continuam no celular, à espera do seu próximo acesso. Ao excluí-la, apagamos todos eles do servidor e deste celular. Outro celular apaga a cópia dele quando o Passada é aberto com internet. No servidor fica só o código interno da conta, marcado como excluído.',
      },
      {
        title: 'Seus direitos',
        body: 'No Perfil você corrige seus dados, exporta uma cópia de tudo, retira consentimentos e exclui a conta. Para outras dúvidas ou pedidos sobre seus dados, use o Suporte. Você também pode reclamar à Autoridade Nacional de Proteção de Dados (ANPD).',
      },
    ],
  },
} as const;
