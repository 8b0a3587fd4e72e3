export const openingHours = {
  open: 'Open',
  closed: 'Closed',
  until: (time: string) => ` until ${time}`,
  closesIn: (duration: string) => `Closes in ${duration}`,
  opensAt: (time: string) => ` · opens ${time}`,
  allDay: 'Open all day',
  lastDay: 'Last day',
  lastDays: (dayCount: number) => `Last ${dayCount} days`,
  untilDate: (date: string) => `Until ${date}`,
  fromDate: (date: string) => `From ${date}`,
  ended: 'Ended',
};
