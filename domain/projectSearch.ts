import type { Project } from './models';
import { collapseWhitespace, foldText } from './text';

/** The `projects` whose key or name contains every word of `text`, ignoring case and accents. */
export function filterProjects(projects: Project[], text: string): Project[] {
  const words = collapseWhitespace(foldText(text)).split(' ');
  return projects.filter(({ key, name }) => {
    const projectText = foldText(`${key} ${name}`);
    return words.every(word => projectText.includes(word));
  });
}
