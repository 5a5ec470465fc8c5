export const CELL_TYPES = ['present', 'late', 'absent', 'automatic', 'closed', 'notEnrolled'] as const;
export type CellType = (typeof CELL_TYPES)[number];
