import {areNamesEqual, MAX_PROJECT_NAME_LENGTH, type Project} from '../../models';

/** Names are unique among projects that are not archived. */
export function isNameTaken(project: Project, projects: Project[]): boolean {
  return (
    !project.archived &&
    projects.some(
      other =>
        other.id !== project.id && !other.archived && areNamesEqual(other.name, project.name),
    )
  );
}

/** Returns the project's name, with the lowest suffix ` (2)`, ` (3)`, … that makes it unique. */
export function createUniqueName(project: Project, projects: Project[]): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
    const name =
      [...project.name].slice(0, MAX_PROJECT_NAME_LENGTH - suffix.length).join('') + suffix;
    if (!isNameTaken({...project, name}, projects)) {
      return name;
    }
  }
}
