import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useSignInStore } from '@/lib/stores/sign-in-store';

import { CodeForm } from './sign-in/CodeForm';

export function CodeSignInScreen(): ReactElement {
  const request = useSignInStore((state) => state.codeRequest);
  return request ? <CodeForm request={request} /> : <Redirect href="/welcome" />;
}
