export const PRACTICE_CASE_SOURCES = {
  lirads: require('./lirads.json'),
  pirads: require('./pirads.json'),
  orads: require('./orads.json'),
  crads: require('./crads.json'),
  cadrads: require('./cadrads.json'),
  lungrads: require('./lungrads.json'),
  tirads: require('./tirads.json'),
  bonerads: require('./bonerads.json'),
};
