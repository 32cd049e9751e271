import { readFileSync } from 'node:fs';

/** Prints one JSON line per CSV file on the command line. A failed file does not stop the rest. */
export function replayFiles(
  scriptName: string,
  replayCsv: (csv: string, filePath: string) => object,
): void {
  const filePaths = process.argv.slice(2);
  if (filePaths.length === 0) {
    console.error(`Usage: npm run -s ${scriptName} -- FILE.csv...`);
    process.exitCode = 2;
  }
  for (const filePath of filePaths) {
    try {
      console.log(JSON.stringify(replayCsv(readFileSync(filePath, 'utf8'), filePath)));
    } catch (error) {
      console.error(`${filePath}: ${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    }
  }
}
