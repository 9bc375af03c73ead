/** The students of a class who are away now. */
export function useAwayStudents(_classGroup: string): ReadonlySet<string> {
  return new Set();
}
