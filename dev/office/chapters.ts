import type { Story } from './Story';
import { tellAnswers } from './tellAnswers';
import { tellAppointments } from './tellAppointments';
import { tellClosings } from './tellClosings';
import { tellCustomers } from './tellCustomers';
import { tellDeletions } from './tellDeletions';
import { tellDuplicates } from './tellDuplicates';
import { tellFollowUps } from './tellFollowUps';
import { tellListings } from './tellListings';
import { tellMarketing } from './tellMarketing';
import { tellNotes } from './tellNotes';
import { tellPhotos } from './tellPhotos';
import { tellRequests } from './tellRequests';
import { tellTasks } from './tellTasks';

/** Each may build on what those before it told. */
export const CHAPTERS: ((story: Story) => void)[] = [
  tellCustomers,
  tellRequests,
  tellListings,
  tellNotes,
  tellFollowUps,
  tellAppointments,
  tellTasks,
  tellMarketing,
  tellAnswers,
  tellClosings,
  tellDuplicates,
  tellPhotos,
  tellDeletions,
];
