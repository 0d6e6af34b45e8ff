import { RESET_LINK_MINUTES } from '../accounts/accountStore';
import { pagePaths } from '../pages/paths';
import type { Mail } from './mailer';

export function resetMail(to: string, publicUrl: string, token: string): Mail {
  const paragraphs = [
    'To choose a new password for Food Hunger Diary, open this link:',
    `${publicUrl}${pagePaths.newPassword}?token=${token}`,
    `It works once, for ${RESET_LINK_MINUTES} minutes.`,
    'If you did not ask for it, there is nothing to do: your password stays as it is.',
  ];
  return { to, subject: 'Reset your password', text: `${paragraphs.join('\n\n')}\n` };
}
