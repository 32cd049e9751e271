export const account = {
  welcome: {
    headline: 'Da primeira passada à <accent>linha de chegada</accent>',
    pitch: 'Um plano de 8 semanas feito para você, dos 5 km à maratona.',
    email: 'Continuar com e-mail',
    google: 'Continuar com o Google',
    apple: 'Continuar com a Apple',
    legal:
      'Ao continuar, você aceita os <terms>Termos</terms> e a <privacy>Política\u00A0de\u00A0Privacidade</privacy>.',
  },
  errors: {
    offline: 'Conecte-se para entrar',
    network: 'Conecte-se para entrar. Não conseguimos falar com o servidor.',
    tooManyCodes: 'Muitos códigos foram pedidos. Espere um pouco e tente mais tarde.',
    emailNotSent: 'Não conseguimos enviar o e-mail. Confira o endereço e tente de novo.',
    useEmailCode: 'Este e-mail já tem uma conta. Entre com o código por e-mail.',
    refused: 'Não foi possível entrar. Tente de novo ou use outra forma de acesso.',
  },
  email: {
    title: 'Qual é o seu e-mail?',
    message: 'Você recebe um código para entrar ou criar sua conta, sem senha.',
    label: 'E-mail',
    placeholder: 'nome@exemplo.com',
    invalid: 'Digite um e-mail válido, como nome@exemplo.com.',
    submit: 'Enviar código',
  },
  code: {
    title: 'Confira seu e-mail',
    message: 'Digite o código enviado para',
    label: 'Código de acesso',
    hint: 'O código vale por {{minutes}} minutos. Se não chegar, olhe a caixa de spam.',
    submit: 'Entrar',
    incomplete: 'Digite os 6 dígitos do código.',
    wrong_one: 'Código incorreto. Resta 1 tentativa.',
    wrong_other: 'Código incorreto. Restam {{count}} tentativas.',
    locked: 'Este código foi bloqueado depois de 5 tentativas. Peça um novo.',
    expired: 'Este código não vale mais. Peça um novo.',
    resend: 'Reenviar código',
    resendIn: 'Reenviar código em {{time}}',
    resent: 'Enviamos um novo código.',
  },
  restore: {
    title: 'Preparando sua conta',
    message: 'Estamos buscando seus planos e suas corridas.',
    runCount_one: '1 corrida recuperada',
    runCount_other: '{{count}} corridas recuperadas',
    offlineTitle: 'Sem conexão',
    offlineMessage:
      'Precisamos de internet uma vez para trazer seus dados para este celular. Continuamos assim que a conexão voltar.',
    failedTitle: 'Não deu para buscar seus dados',
    failures: {
      failed: 'Eles continuam guardados na sua conta.',
      storageFull: 'O celular está sem espaço. Libere um pouco e tente de novo.',
      expired: 'Sua sessão expirou. Saia e entre de novo para continuar.',
    },
  },
  expired: {
    title: 'Entre de novo para sincronizar',
    message:
      'Sua sessão expirou. Tudo continua salvo neste celular, e você pode treinar normalmente.',
    action: 'Entrar de novo',
    renewed: 'Pronto, você entrou de novo.',
  },
  sectionTitle: 'Conta',
  export: {
    title: 'Exportar meus dados',
    description: 'Perfil, planos, corridas, percursos e conversas',
    partial: 'O arquivo tem só o que já está neste celular. Exporte de novo quando sincronizar.',
  },
  signOut: {
    action: 'Sair da conta',
    title: 'Sair da conta?',
    message: 'Seus planos e corridas ficam guardados. É só entrar de novo para continuar.',
    unsynced_one:
      '1 alteração ainda não foi sincronizada. Ela fica neste celular e será enviada quando você entrar de novo nesta conta.',
    unsynced_other:
      '{{count}} alterações ainda não foram sincronizadas. Elas ficam neste celular e serão enviadas quando você entrar de novo nesta conta.',
    confirm: 'Sair',
  },
  deletion: {
    action: 'Excluir conta',
    title: 'Excluir sua conta?',
    message:
      'Seu perfil, planos, corridas, percursos e conversas serão apagados do servidor e dos seus celulares. Não dá para desfazer.',
    subscription:
      'Excluir a conta não cancela uma assinatura. Cancele na loja de aplicativos para não receber novas cobranças.',
    applePrompt:
      'A Apple vai pedir sua confirmação para desvincular o Passada. Se não pedir, remova o Passada nos ajustes da sua Conta Apple.',
    appleSettings: 'Depois, remova o Passada nos ajustes da sua Conta Apple.',
    offline: 'Conecte-se à internet para excluir a conta.',
    expired: 'Sua sessão expirou. Entre de novo para excluir a conta.',
    failed: 'Não foi possível concluir a exclusão. Tente de novo.',
    confirm: 'Excluir para sempre',
    done: 'Sua conta foi excluída, e os dados dela foram apagados deste celular.',
  },
} as const;
