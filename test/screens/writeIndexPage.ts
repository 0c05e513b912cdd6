import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { kebabCase, lowerCase } from 'es-toolkit';
import { SCREENSHOT_SCENARIOS } from './scenarios';
import {
  COLOR_SCHEMES,
  getScreenshotName,
  OUTPUT_DIRECTORY,
  VIEWPORTS,
} from './support/screenshotFiles';

const STYLES = `
  body { margin: 24px; background: #dde1e7; color: #111827; font: 15px system-ui, sans-serif }
  nav, .screenshots { display: flex; flex-wrap: wrap; align-items: start; gap: 16px }
  img { border-radius: 16px }`;

function renderScene(scenarioName: string, sceneName: string): string {
  const images = VIEWPORTS.flatMap(({ width, height }) =>
    COLOR_SCHEMES.map(colorScheme => {
      const url = `${scenarioName}/${sceneName}/${getScreenshotName(colorScheme, width)}`;
      const attributes = `width="${width}" height="${height}" alt="${colorScheme}, ${width} px"`;
      return `<a href="${url}"><img src="${url}" loading="lazy" ${attributes}></a>`;
    }),
  );
  return `<h3>${lowerCase(sceneName)}</h3><div class="screenshots">${images.join('')}</div>`;
}

function renderScenario(title: string): string {
  const name = kebabCase(title);
  const scenes = readdirSync(path.join(OUTPUT_DIRECTORY, name))
    .sort()
    .map(sceneName => renderScene(name, sceneName));
  return `<h2 id="${name}">${title}</h2>${scenes.join('\n')}`;
}

/** Lists every screenshot in `OUTPUT_DIRECTORY`, including those of scenarios that were skipped. */
export default function writeIndexPage(): void {
  const titles = Object.keys(SCREENSHOT_SCENARIOS).filter(title =>
    existsSync(path.join(OUTPUT_DIRECTORY, kebabCase(title))),
  );
  const indexPath = path.join(OUTPUT_DIRECTORY, 'index.html');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(
    indexPath,
    `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <title>Intray screens</title>
    <style>${STYLES}</style>
    <h1>Intray screens</h1>
    <nav>${titles.map(title => `<a href="#${kebabCase(title)}">${title}</a>`).join('')}</nav>
    ${titles.map(renderScenario).join('\n')}`,
  );
  console.log(`Screenshots: ${indexPath}`);
}
