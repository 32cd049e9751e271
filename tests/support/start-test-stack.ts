import { startTestStack } from '../../dev/stack/test-stack';

/** The global set-up of Playwright and of Jest's emulator project. */
export default async function setUpStack() {
  globalThis.stopTestStack = await startTestStack();
}
