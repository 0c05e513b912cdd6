import { parseLaunchOptions } from './launchOptions';
import { renderPhoneFrame } from './phoneFrame';

const MIN_FRAMED_WIDTH = 600;

const root = document.getElementById('root')!;
const options = parseLaunchOptions(location.search);

if (options.frame && window.innerWidth >= MIN_FRAMED_WIDTH) {
  renderPhoneFrame(root, options);
} else {
  const { startApp } = await import('./startApp');
  startApp(root, options);
}
