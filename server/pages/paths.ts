export const pagePaths = {
  askForLink: '/account/forgot',
  newPassword: '/account/reset',
  deleteAccount: '/account/delete',
  styles: '/account/styles.css',
  font: '/account/poppins.ttf',
} as const;
