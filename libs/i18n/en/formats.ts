// Hermes lacks parts of Intl, so names and units are spelled out here.
export const formats = {
  months:
    'January February March April May June July August September October November December'.split(
      ' ',
    ),
  shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  shortWeekdays: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
  today: 'Today',
  tomorrow: 'Tomorrow',
  am: 'am',
  pm: 'pm',
  meters: (value: number) => `${value} m`,
  kilometers: (value: string) => `${value} km`,
  feet: (value: number) => `${value} ft`,
  miles: (value: string) => `${value} mi`,
  minutes: (value: number) => `${value} min`,
  hours: (value: number) => `${value} h`,
};
