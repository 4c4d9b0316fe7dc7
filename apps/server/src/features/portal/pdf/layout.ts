import type { Column } from './drawing';

const LETTER_WIDTH = 612;
const LETTER_HEIGHT = 792;
const SIDE_MARGIN = 48;

export const PAGE_TOP = 40;
export const PAGE_BOTTOM = LETTER_HEIGHT - 36;
export const body: Column = { x: SIDE_MARGIN, width: LETTER_WIDTH - 2 * SIDE_MARGIN };

/** Starts a new page unless `height` more points fit on this one. */
export type ReserveHeight = (height: number) => void;
