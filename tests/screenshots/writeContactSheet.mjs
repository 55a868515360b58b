import { readdirSync, writeFileSync } from 'node:fs';

const VARIANTS = ['light', 'dark', 'spanish', 'large'];

const fileNames = readdirSync('screenshots').filter((name) => name.endsWith('.png'));
const stateNames = [...new Set(fileNames.map((name) => name.split('.')[0]))];

function renderState(stateName) {
  const images = VARIANTS.map((variant) => `${stateName}.${variant}.png`)
    .filter((name) => fileNames.includes(name))
    .map((name) => `<a href="${name}"><img src="${name}" alt="${name}" loading="lazy"></a>`);
  return `<figure><figcaption>${stateName}</figcaption>${images.join('')}</figure>`;
}

writeFileSync(
  'screenshots/index.html',
  `<!doctype html>
<title>Contact sheet</title>
<style>
  body { display: flex; flex-wrap: wrap; background: #c9d1dc; font: 600 14px/2 sans-serif; }
  figure { margin: 12px; }
  img { width: 195px; height: 422px; margin-right: 6px; object-fit: cover; object-position: top; border-radius: 14px; }
</style>
${stateNames.map(renderState).join('\n')}`,
);
console.log(
  `screenshots/index.html shows ${fileNames.length} images of ${stateNames.length} states`,
);
