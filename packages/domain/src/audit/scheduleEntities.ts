/** The part of `auditedEntities` for the rules that generate shifts. */
export const scheduleEntities = {
  shift_templates: {
    nameFields: ['name'],
    fields: { name: 'text', startTime: 'time', endTime: 'time', breaks: 'breaks' },
  },
  shift_patterns: { nameFields: ['name'], fields: { name: 'text', templateIds: 'cycle' } },
  schedule_assignments: {
    nameFields: ['patternId', 'plantId'],
    fields: {
      patternId: 'pattern',
      plantId: 'plant',
      projectId: 'project',
      startDate: 'date',
      endDate: 'date',
      crewCount: 'number',
      includesHolidays: 'boolean',
    },
    hiddenFields: ['sequenceNumber', 'createdAt'],
  },
  schedule_members: {
    nameFields: ['employeeId'],
    fields: { employeeId: 'employee', crewIndex: 'ordinal' },
    hiddenFields: ['assignmentId'],
  },
  schedule_runs: { nameFields: ['requestedAt'], fields: { requestedAt: 'instant' } },
  schedule_exceptions: {
    nameFields: ['employeeId', 'date'],
    fields: { employeeId: 'employee', date: 'date' },
  },
} as const;
