import { z } from 'zod';
import { requiredText } from '../contract/fields';
import { foldText } from '../text';

export const subjectField = requiredText(80);
export const termField = requiredText(40);
export const scoreField = z
  .int('score_out_of_range')
  .min(0, 'score_out_of_range')
  .max(100, 'score_out_of_range');

export const gradeSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  subject: z.string(),
  term: z.string(),
  score: z.int(),
  gradedBy: z.string(),
  gradedAt: z.string(),
});
export type Grade = z.output<typeof gradeSchema>;

export const termReportSchema = z.object({
  term: z.string(),
  average: z.number(),
  grades: z.array(gradeSchema),
});
export type TermReport = z.output<typeof termReportSchema>;

/** Groups grades, given oldest first, by term: the term begun last comes first. */
export function reportsByTerm(oldestFirst: readonly Grade[]): TermReport[] {
  const terms = [...new Set(oldestFirst.map(({ term }) => foldText(term)))].reverse();
  return terms.map((key) => {
    const grades = oldestFirst.filter(({ term }) => foldText(term) === key);
    const total = grades.reduce((sum, { score }) => sum + score, 0);
    return {
      term: grades[0]!.term,
      average: Math.round((10 * total) / grades.length) / 10,
      grades: grades.sort((left, right) => left.subject.localeCompare(right.subject)),
    };
  });
}

/** The Indonesian school year starts in July, with the odd (ganjil) semester. */
export function termOn(date: string): string {
  const isOdd = Number(date.slice(5, 7)) >= 7;
  const firstYear = Number(date.slice(0, 4)) - (isOdd ? 0 : 1);
  return `${firstYear}/${firstYear + 1} ${isOdd ? 'Ganjil' : 'Genap'}`;
}
