import { BACKUP_DAYS } from '@domain/erasure/terms';
import { FORMER_MEMBER } from '@domain/labels';
import { publicPage } from '@server/http/publicPage';

/** The app stores ask for a page that anyone can read, with no app installed. */
export const deleteAccountPage = (appUrl: string) =>
  publicPage(
    'Delete your Keyturn account',
    'You can do it here on the web, or in the app under Settings › Delete my data. It takes effect at once.',
    `<h2>What is erased</h2>
    <p>Your account, inbox and league scores. Your Google link and the events it made. Your notes,
    answers, appointments and tasks. The customers, requests, listings, projects and photos that you
    created and still own. If you are your team’s only member, the whole team.</p>
    <h2>What is kept</h2>
    <p>What a colleague created, shares or has added to, imported records, and won requests with their
    customers pass to a lead of your team. History then calls you “${FORMER_MEMBER}”. Encrypted backups
    hold what was erased for up to ${BACKUP_DAYS} more days.</p>
    <h2>Before you confirm</h2>
    <p>You will see what goes, and can download a copy. With no password, sign in by an e-mailed code.</p>
    <a class="button" href="${appUrl}/settings/delete-my-data">Sign in to delete my data</a>`,
  );
