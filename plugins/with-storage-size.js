const { withGradleProperties } = require('expo/config-plugins');

/** Room for a full logbook twice over, since a restore writes beside the live data. */
const CAP = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '2048' };

/** Raises AsyncStorage's cap on Android from 6 MB, which one converter fills in four months. */
module.exports = (config) =>
  withGradleProperties(config, (project) => {
    project.modResults = [...project.modResults.filter(({ key }) => key !== CAP.key), CAP];
    return project;
  });
