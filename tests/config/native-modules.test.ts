import { execFileSync } from 'node:child_process';

const AUTOLINKING_CLI = require.resolve('expo/bin/autolinking');

function runAutolinking(directory, command, platform) {
  const args = [AUTOLINKING_CLI, command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: directory, encoding: 'utf8' }));
}

function listNativeModules(directory, platform) {
  const { modules } = runAutolinking(directory, 'resolve', platform);
  const { dependencies } = runAutolinking(directory, 'react-native-config', platform);
  return [
    ...modules.map(({ packageName, packageVersion }) => `${packageName}@${packageVersion}`),
    ...Object.values(dependencies).map(({ root }) => root),
  ];
}

test.each(['android', 'ios'])(
  'the %s development build links every native module of the production build',
  (platform) => {
    const productionModules = listNativeModules('.', platform);

    expect(productionModules).toContainEqual(expect.stringMatching(/^store-billing@/));
    expect(listNativeModules('dev', platform)).toEqual(expect.arrayContaining(productionModules));
  },
);
