import { createEntitlement } from '@/tests/support/premium';

import { describeRenewal } from './subscription-status';

test.each([
  [{}, 'Renova em 10 de fevereiro de 2027.'],
  [{ willRenew: false }, 'Renovação cancelada. Seu acesso vai até 10 de fevereiro de 2027.'],
  [{ expiresAt: '2027-01-11T10:00:00.000Z' }, 'Aguardando a loja confirmar a renovação.'],
  [
    { tier: 'trial', expiresAt: '2027-01-19T01:00:00.000Z' },
    'Teste grátis até 18 de janeiro de 2027. Depois, a assinatura é renovada automaticamente.',
  ],
])('describes the renewal of %j', (fields, expected) => {
  expect(describeRenewal(createEntitlement(fields), Date.parse('2027-01-12T10:00:00Z'))).toBe(
    expected,
  );
});
