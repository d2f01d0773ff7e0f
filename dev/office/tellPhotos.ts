import type { PhotoOwner } from '@domain/listings/photos';
import { edits } from '@domain/sync/edits';
import type { Dice } from '../Dice';
import { bedroom, kitchen, livingRoom } from './pictures/inside';
import { flats, plot, shop, terrace, villa } from './pictures/outside';
import { SIZES } from './sizes';
import type { Story } from './Story';

type Scene = (dice: Dice) => string;

const ALBUMS = {
  flat: [
    [flats, livingRoom, kitchen],
    [livingRoom, bedroom, flats],
    [kitchen, flats, bedroom],
  ],
  terraced: [[terrace, livingRoom, bedroom]],
  house: [[villa, kitchen, livingRoom, bedroom]],
  commercial: [[shop]],
  land: [[plot, plot]],
  other: [[]],
};

/** Only the sample office has pictures: drawing the larger ones would take minutes. */
export function tellPhotos(story: Story) {
  if (story.size !== SIZES.sample) return;
  for (const project of story.projects)
    tellAlbum(story, 'project', project, [flats, livingRoom, kitchen]);
  for (const listing of story.listings) {
    const kind = /terrace with|Victorian|townhouse/.test(listing.title)
      ? 'terraced'
      : listing.propertyType;
    tellAlbum(story, 'listing', listing, story.dice.pick(ALBUMS[kind]));
  }
}

function tellAlbum(
  story: Story,
  ownerType: PhotoOwner,
  owner: Story['projects'][number],
  scenes: Scene[],
) {
  for (const [position, draw] of scenes.entries()) {
    const id = story.dice.id();
    story.drawings.set(id, draw(story.dice));
    story.tell(
      owner.ownerId,
      owner.at + 1,
      edits.create('image', id, { ownerType, ownerId: owner.id, position }),
    );
  }
}
