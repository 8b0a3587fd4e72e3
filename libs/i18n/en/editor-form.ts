const byStatus: Partial<Record<number, string>> = {
  400: 'Something here can’t be saved as it is. Check the fields and try again.',
  401: 'You’ve been signed out. Sign in again to continue.',
  403: 'You can only change the venues that you edit.',
  404: 'This has been deleted, or belongs to a venue that you don’t edit.',
};

export const editorForm = {
  choose: 'Choose',
  done: 'Done',
  delete: 'Delete',
  search: 'Search',
  noMatches: 'Nothing matches. Try fewer letters.',
  selected: (label: string) => `${label}, selected`,
  errors: {
    byStatus,
    checkFields: 'Not saved yet. Check the marked fields.',
    rejected: 'This can’t be saved as it is. Please check it.',
    tooLong: (maxLength: number) => `Use at most ${maxLength} characters.`,
    dateRequired: 'Choose a date.',
    endBeforeStart: 'It can’t close before it opens.',
    lengthOutOfRange: (minimum: number, maximum: number) => `Enter ${minimum} to ${maximum} cm.`,
    length: {
      invalid: 'Enter a number in cm, such as 54.5.',
      ambiguous: 'This could mean thousands or decimals. Write it like 1200 or 1.2.',
    },
  },
};
