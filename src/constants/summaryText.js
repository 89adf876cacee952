// Text shared by the appointment summary's screen and PDF.
export const SUMMARY_TEXT = {
  title: 'Appointment summary',
  medicationsTitle: 'Medications',
  medicationsNote:
    'Self-reported. "Not logged" means that nothing was recorded for a scheduled dose.',
  weeksTitle: 'Week by week',
  weekColumns: ['Mood', 'Sleep', 'Focus'],
  weeksNote:
    "Mood (1 to 5) and sleep are averages of the days with an entry. Focus is the week's total.",
  missingValue: '–',
};
