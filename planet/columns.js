/**
 * The column table. It drives the query, the mapping, the storage and the property sheet.
 *
 * Each line: archive name, field, the kind of value accepted (see cells.js), and for a column on
 * the property sheet its group, unit and format. Its label is `properties:labels.<field>`.
 */
const column = (archive, field, kind, group, unit, format = 'significant') => ({
  archive,
  field,
  kind,
  group,
  unit,
  format,
})

/** A column that a Planet keeps under `extra`. */
const extra = (...line) => ({ ...column(...line), isExtra: true })

export const COLUMNS = [
  column('pl_name', 'name', 'name'),
  column('pl_rade', 'radiusEarth', 'positive', 'planet', 'earth'),
  extra('pl_radj', 'radiusJupiter', 'positive', 'planet', 'jupiter'),
  column('pl_bmasse', 'massEarth', 'positive', 'planet', 'earth'),
  extra('pl_bmassj', 'massJupiter', 'positive', 'planet', 'jupiter'),
  extra('pl_dens', 'density', 'positive', 'planet', 'density'),
  column('pl_eqt', 'eqTempK', 'positive', 'planet', 'kelvin'),
  column('pl_insol', 'insolationEarth', 'positive', 'planet', 'earth'),
  extra('pl_radelim', 'radiusLimit', 'limit'),
  extra('pl_bmasselim', 'massLimit', 'limit'),
  extra('pl_bmassprov', 'massSource', 'text'),

  column('pl_orbper', 'orbitalPeriodDays', 'positive', 'orbit', null, 'period'),
  column('pl_orbsmax', 'semiMajorAxisAu', 'positive', 'orbit', 'au'),
  column('pl_orbeccen', 'eccentricity', 'fraction', 'orbit'),
  extra('pl_orbincl', 'inclination', 'number', 'orbit', 'degrees'),
  extra('tran_flag', 'transits', 'flag', 'orbit', null, 'yesNo'),
  extra('pl_trandep', 'transitDepth', 'positive', 'orbit', 'percent'),
  extra('pl_trandur', 'transitHours', 'positive', 'orbit', 'hours'),
  extra('cb_flag', 'circumbinary', 'flag', 'orbit', null, 'yesNo'),
  extra('pl_orbeccenlim', 'eccentricityLimit', 'limit'),

  column('hostname', 'hostName', 'text', 'star', null, 'plain'),
  column('sy_dist', 'distanceParsec', 'positive', 'star', null, 'distance'),
  column('st_spectype', 'starSpectralType', 'text', 'star', null, 'plain'),
  column('st_teff', 'starTeffK', 'positive', 'star', 'kelvin'),
  column('st_rad', 'starRadiusSun', 'positive', 'star', 'sun'),
  column('st_mass', 'starMassSun', 'positive', 'star', 'sun'),
  column('st_lum', 'starLuminosityLog', 'logarithm', 'star', 'sun', 'antilog'),
  column('st_age', 'starAgeGyr', 'notNegative', 'star', null, 'age'),
  column('st_met', 'starMetallicity', 'logarithm', 'star', 'dex'),
  extra('st_logg', 'starGravityLog', 'logarithm', 'star', 'logCgs'),
  extra('st_rotp', 'starRotationDays', 'positive', 'star', null, 'period'),
  extra('sy_vmag', 'magnitude', 'number', 'star'),
  column('sy_snum', 'numStars', 'count', 'star'),
  column('sy_pnum', 'numPlanets', 'count', 'star'),
  extra('ra', 'rightAscension', 'number', 'star', 'degrees', 'coordinate'),
  extra('dec', 'declination', 'number', 'star', 'degrees', 'coordinate'),

  column('discoverymethod', 'discoveryMethod', 'text', 'discovery', null, 'plain'),
  column('disc_year', 'discoveryYear', 'count', 'discovery', null, 'plain'),
  column('disc_facility', 'discoveryFacility', 'text', 'discovery', null, 'plain'),
  extra('disc_telescope', 'telescope', 'text', 'discovery', null, 'plain'),
  extra('pl_controv_flag', 'disputed', 'flag', 'discovery', null, 'yesNo'),
]
