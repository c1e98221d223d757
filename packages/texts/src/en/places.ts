export const places = {
  errors: {
    country: 'Choose a country',
    countryUnknown: 'This site does not know the places of that country',
    required: 'Enter a postcode or a town',
    postcodeUnknown: 'There is no postcode {{postcode}} in this country',
    postcodesNotLoaded:
      'This site does not have all postcodes of this country. Enter your town instead',
    townUnknown: '“{{town}}” was not found. Try your postcode or the nearest larger town',
    severalTowns: 'Several places are called {{town}}. Enter your postcode instead',
  },
};
