const DEFAULT_ANSWERS = {
  level: 'De 5 a 10 km',
  goal: '10 km',
  days: ['Terça', 'Quinta', 'Domingo'],
  minutes: 60,
  name: 'Corredora',
  age: '32',
  weight: '70',
  height: '172',
  injuries: [],
};

export function clickContinue(page) {
  return page.getByRole('button', { name: 'Continuar' }).click();
}

export function getOption(page, title) {
  return page.getByRole('radio', { name: new RegExp(`^${title}`) });
}

/** Answers the six steps from the first one, and submits. Answers are the labels on screen. */
export async function completeQuiz(page, overrides = {}) {
  const answers = { ...DEFAULT_ANSWERS, ...overrides };
  await getOption(page, answers.level).click();
  await clickContinue(page);

  await getOption(page, answers.goal).click();
  await clickContinue(page);

  await getOption(page, `${answers.days.length} dias por semana`).click();
  for (const day of answers.days) await page.getByRole('checkbox', { name: day }).click();
  await clickContinue(page);

  await page.getByRole('combobox', { name: 'Tempo exato' }).selectOption(String(answers.minutes));
  await clickContinue(page);

  await page.getByLabel('Primeiro nome').fill(answers.name);
  await page.getByRole('textbox', { name: 'Idade' }).fill(answers.age);
  await page.getByLabel('Peso').fill(answers.weight);
  await page.getByLabel('Altura').fill(answers.height);
  await page.getByRole('checkbox', { name: /^Autorizo/ }).click();
  await clickContinue(page);

  for (const injury of answers.injuries) await page.getByRole('checkbox', { name: injury }).click();
  await page.getByRole('button', { name: 'Criar meu plano' }).click();
}
