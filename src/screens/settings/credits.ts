export const CREDIT_SECTIONS = [
  {
    heading: 'Course data',
    credits: [
      {
        name: 'OpenStreetMap',
        notice:
          'Courses and hole maps. © OpenStreetMap contributors, Open Database License (ODbL) 1.0.',
        url: 'https://www.openstreetmap.org/copyright',
      },
      {
        name: 'OpenGolfAPI',
        notice: 'Scorecards and ratings. © OpenStreetMap contributors (ODbL 1.0) via OpenGolfAPI.',
        url: 'https://opendatacommons.org/licenses/odbl/1-0/',
      },
      {
        name: 'GeoNames',
        notice: 'Town names. Creative Commons Attribution 4.0.',
        url: 'https://www.geonames.org/about.html',
      },
    ],
  },
  {
    heading: 'Fonts and icons',
    credits: [
      {
        name: 'Barlow Semi Condensed',
        notice: '© The Barlow Project Authors. SIL Open Font License 1.1.',
        url: 'https://github.com/jpt/barlow',
      },
      {
        name: 'Figtree',
        notice: '© The Figtree Project Authors. SIL Open Font License 1.1.',
        url: 'https://github.com/erikdkennedy/figtree',
      },
      {
        name: 'Material Design Icons',
        notice: 'By Pictogrammers. Apache License 2.0.',
        url: 'https://pictogrammers.com/docs/general/license/',
      },
    ],
  },
];
