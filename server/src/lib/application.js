/** The iOS bundle identifier and Android package in the app's app.config.js. */
export const APPLICATION_ID = 'org.trestle.app';
