export type StackName = 'dev' | 'test';

/** The local servers that the dev entries talk to. The two stacks share no port and no data. */
export interface Stack {
  name: StackName;
  /** The `demo-` prefix keeps the Firebase SDKs and CLI away from any real project. */
  projectId: string;
  ports: typeof DEV_PORTS;
}

export const LOOPBACK_HOST = '127.0.0.1';

const DEV_PORTS = {
  metro: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  model: 8787,
  // The Firebase CLI opens these as well.
  firestoreWebsocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};
const TEST_PORT_OFFSET = 10_000;

const TEST_PORTS = Object.fromEntries(
  Object.entries(DEV_PORTS).map(([name, port]) => [name, port + TEST_PORT_OFFSET]),
) as typeof DEV_PORTS;

export function getStack(name: string | undefined): Stack {
  if (name === 'dev') return { name, projectId: 'demo-passada', ports: DEV_PORTS };
  if (name === 'test') return { name, projectId: 'demo-passada-test', ports: TEST_PORTS };
  throw new Error(`The stack name must be "dev" or "test", but it is ${JSON.stringify(name)}.`);
}

export function getPreviewUrl(stack: Stack): string {
  return `http://${LOOPBACK_HOST}:${stack.ports.metro}`;
}
