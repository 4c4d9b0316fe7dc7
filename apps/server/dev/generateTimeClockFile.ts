import type { ClockLayout } from '@workforce/domain/attendance/timeClocks/schemas';

export interface ClockRow {
  userId: string;
  /** `YYYY-MM-DD HH:mm:ss`, on the clock. */
  time: string;
  name?: string;
}

interface LayoutWriter {
  header?: string;
  formatRow(row: Required<ClockRow>, index: number): string;
}

/** Every state column is constant, as on a clock whose keys nobody presses. */
const layoutWriters: Record<ClockLayout, LayoutWriter> = {
  zktecoUsb: { formatRow: ({ userId, time }) => `${userId.padStart(9)}\t${time}\t1\t0\t1\t0` },
  zktecoPush: { formatRow: ({ userId, time }) => `${userId}\t${time}\t255\t15\t0\t0\t0` },
  genericUsb: {
    header: 'No\tMchn\tEnNo\t\tName\t\tMode\tIOMd\tDateTime\t',
    formatRow: ({ userId, time, name }, index) =>
      [
        String(index + 1).padStart(6, '0'),
        1,
        userId.padStart(9, '0'),
        name.slice(0, 14).padEnd(14),
        1,
        0,
        time.replaceAll('-', '/').replace(' ', '  '),
      ].join('\t'),
  },
  hikvision: {
    header:
      'Person ID,Name,Department,Time,Attendance Status,Attendance Check Point,Custom Name,Data Source',
    formatRow: ({ userId, time, name }) =>
      `'${userId},${name},Planta,${time},None,Caseta,-,Original Records`,
  },
};

/** The text of a time clock's export. */
export function generateTimeClockFile(layout: ClockLayout, rows: ClockRow[]): string {
  const { header, formatRow } = layoutWriters[layout];
  const lines = rows.map((row, index) => formatRow({ name: '', ...row }, index));
  return (header ? [header, ...lines] : lines).map((line) => `${line}\r\n`).join('');
}
