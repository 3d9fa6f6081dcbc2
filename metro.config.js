const { requireApiUrl } = require('./buildSettings');
const { createMetroConfig } = require('./createMetroConfig');

// Xcode and Gradle bundle in a process of their own, which may lack the settings of the prebuild.
if (process.env.NODE_ENV === 'production') requireApiUrl(process.env);

module.exports = createMetroConfig(__dirname);
