// Renders each SVG in assets/icons to the PNG that the app config refers to.
import { Resvg } from '@resvg/resvg-js';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const ICON_DIRECTORY = 'assets/icons';

for (const fileName of readdirSync(ICON_DIRECTORY).filter((name) => name.endsWith('.svg'))) {
  const path = join(ICON_DIRECTORY, fileName);
  writeFileSync(path.replace(/svg$/, 'png'), new Resvg(readFileSync(path)).render().asPng());
}
