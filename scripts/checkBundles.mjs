// Exports the production bundles for iOS and Android, and fails if one is too large or holds development code.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 6_500_000;
const DEVELOPMENT_STRINGS = [
  '/dev/sessions',
  'nidelle.example',
  'devControls',
  'isForcedOffline',
  'purchaseOutcome',
];

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  { stdio: 'inherit', env: { API_URL: 'https://api.example.com', ...process.env } },
);

const readOutputFile = (filePath) => readFileSync(`${OUTPUT_DIRECTORY}/${filePath}`);
const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bytecode = readOutputFile(bundle);
  const { sources } = JSON.parse(readOutputFile(`${bundle}.map`));
  const faults = [
    ...sources
      .filter((source) => /^\/?(dev|test|server)\//.test(source))
      .map((source) => `includes ${source}`),
    ...DEVELOPMENT_STRINGS.filter((text) => bytecode.includes(text)).map((text) => `contains "${text}"`),
  ];
  if (bytecode.length > MAX_BYTECODE_BYTES) faults.push(`exceeds ${MAX_BYTECODE_BYTES} bytes`);

  console.log(`${platform}: ${bytecode.length} bytes of bytecode from ${sources.length} modules`);
  for (const fault of faults) console.error(`${platform} bundle ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}
