import type { Course, Tee } from '@tap-in/course-catalog';

/** The tabs share one selected tee, which Start round passes on to the setup. */
export interface TeeTabProps {
  course: Course;
  tee: Tee;
  onTeeChange: (tee: Tee) => void;
}
