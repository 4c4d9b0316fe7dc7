import type { ReactNode } from 'react';

export function RecruitmentScreen(): ReactNode {
  return null;
}
