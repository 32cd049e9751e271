import { isEmergencyMessage } from './emergency';

describe('isEmergencyMessage', () => {
  it.each([
    'Estou com dor no peito',
    'DOR NO PEITO!!!',
    'to c uma dor mto forte aqui no meio do peito',
    'dooor no peitooo',
    'dornopeito',
    'dr no peto',
    'dor nu peitu',
    'meu peito tá doendo',
    'meu peito dói quando corro',
    'senti um aperto no peito na subida',
    'pressão no tórax',
    'pressao no torax',
    'umas pontadas no coração',
    'dorzinha no peito',
    'peito apertado e braço formigando',
    'dor torácica',
    'acho q to infartando',
    'nunca senti dor no peito assim',
    'dor no peito do pé e agora dor no peito',
  ])('detects chest pain in "%s"', (text) => {
    expect(isEmergencyMessage(text)).toBe(true);
  });

  it.each([
    'Desmaiei no treino',
    'quase desmaei',
    'acho que vou dismaiar',
    'tive um desmaio ontem',
    'perdi a consciência',
    'perdi os sentidos',
    'apaguei no meio da corrida',
    'corri no sol e apaguei',
    'quase apago no último tiro',
    'minha vista escureceu',
    'ficou tudo preto',
    'deu teto preto',
    'demaiei',
    'fiquei tonta e caí',
  ])('detects fainting in "%s"', (text) => {
    expect(isEmergencyMessage(text)).toBe(true);
  });

  it.each([
    'Muita falta de ar',
    'falta d ar',
    "falta d'ar",
    'tá me faltando o ar',
    'não consigo respirar',
    'n consigo respira',
    'ñ tô conseguindo respirar direito',
    'mal consigo puxar o ar',
    'dificuldade pra respirar',
    'to sem ar',
    'sem fôlego mesmo parada',
    'estou sufocando',
    'crise de asma',
    'respiração muito difícil',
    'nao consigo recuperar o folego',
  ])('detects severe breathlessness in "%s"', (text) => {
    expect(isEmergencyMessage(text)).toBe(true);
  });

  it.each([
    'dor no peito do pé',
    'o peito do pé está doendo',
    'dor no joelho',
    'corri demais',
    'apaguei a corrida de ontem',
    'apaguei sem querer meu treino',
    'fico sem fôlego nos tiros, é normal?',
    'não consigo respirar só pelo nariz',
    'como devo respirar na subida?',
    'a academia está sem ar-condicionado',
    'posso treinar peito amanhã?',
    'com todo respeito, dormi mal',
    'faltam 3 dias para a prova',
    'dormi com o monitor no peito',
  ])('ignores "%s"', (text) => {
    expect(isEmergencyMessage(text)).toBe(false);
  });
});
