const { AndroidConfig } = require('expo/config-plugins');

/** Android's default of 6 MB would hold only about 50 translated documents. */
const DATABASE_SIZE_MB = 200;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports =
  AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
    [
      {
        propName: 'AsyncStorage_db_size_in_MB',
        propValueGetter: () => String(DATABASE_SIZE_MB),
      },
    ],
    'withStorageSize',
  );
