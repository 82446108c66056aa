// Collects the license of each of the app's dependencies for the "Open-source licenses" screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_PATH = 'src/screens/settings/generated/licenses.json';

interface Manifest {
  license: string;
  dependencies: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

/** Joins the hard-wrapped lines of each paragraph, which are too long for a phone. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readLicenseText(directory: string): string {
  return readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .map((fileName) => unwrapParagraphs(readFileSync(join(directory, fileName), 'utf8')))
    .join('\n\n');
}

const libraries = Object.keys(readManifest('.').dependencies)
  .filter((name) => !name.startsWith('@tap-in/'))
  .map((name) => {
    const directory = join('node_modules', name);
    const { license } = readManifest(directory);
    return { name, license, text: readLicenseText(directory) || `Licensed under ${license}.` };
  });

writeFileSync(OUTPUT_PATH, `${JSON.stringify(libraries, null, 2)}\n`);
