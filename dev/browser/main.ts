import { parseLaunchOptions } from './launchOptions';
import { renderPhoneFrame } from './phoneFrame';
import { startApp } from './startApp';

const MIN_FRAMED_WIDTH = 600;

const root = document.getElementById('root')!;
const options = parseLaunchOptions(location.search);

if (options.frame && window.innerWidth >= MIN_FRAMED_WIDTH) {
  renderPhoneFrame(root, options);
} else {
  startApp(root, options);
}
