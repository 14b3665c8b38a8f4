import { failureText } from './books/failure';

/** The app's own services under Node, on the in-memory database: for tests, benchmarks and support. */
const VERBS: Record<string, () => Promise<{ run(args: string[]): Promise<void> }>> = {
  check: () => import('./books/check'),
  reports: () => import('./books/reports'),
  statement: () => import('./books/statement'),
  backup: () => import('./books/backup'),
  inspect: () => import('./books/inspect'),
};

async function main([verb = '', ...args]: string[]): Promise<void> {
  const load = Object.hasOwn(VERBS, verb) ? VERBS[verb] : undefined;
  if (!load) throw new Error(`Usage: npm run -s books -- ${Object.keys(VERBS).join('|')} …`);
  await (await load()).run(args);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(failureText(error));
  process.exitCode = 1;
});
