export const APPLICATION_ID = 'app.homeorganizer';
