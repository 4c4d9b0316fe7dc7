import { newLeaveSchema } from '@workforce/domain/attendance/leaves/schemas';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { LocalFile } from '../../../../device/localFiles';

export const leaveFormSchema = newLeaveSchema.safeExtend({ file: z.custom<LocalFile | null>() });
export type LeaveFormValues = z.infer<typeof leaveFormSchema>;
export type LeaveForm = UseFormReturn<LeaveFormValues, unknown, LeaveFormValues>;
