import { contactsOf } from '@domain/duplicates/findDuplicates';
import type { Customer } from '@domain/records/customer';
import { fold } from '@domain/text/search';
import type { Database } from '@server/db/connect';
import { sql } from 'kysely';

export type Person = Pick<Customer, 'name' | 'phones' | 'email'>;
export type KnownPerson = Person & Pick<Customer, 'id' | 'tags'>;

/** The team's customers, and those of the file so far, by how they can be recognised. */
export class Directory {
  private readonly byId = new Map<string, KnownPerson | undefined>();
  /** A contact's first holder. Later ones are under the contact and their name together. */
  private readonly byContact = new Map<string, KnownPerson>();
  /** Null where several share the name. Few files need it, so it is built on first use. */
  private byName: Map<string, KnownPerson | null> | undefined;

  static async load(db: Database, teamId: string) {
    const { rows } = await sql<KnownPerson & Pick<Customer, 'mergedIntoId'>>`
      select id, name, phones, email, tags, merged_into_id from customers
      where team_id = ${teamId} and (deleted_at is null or merged_into_id is not null)
      order by merged_into_id nulls first, created_at`.execute(db);
    const directory = new Directory();
    for (const row of rows) {
      if (row.mergedIntoId) directory.byId.set(row.id, directory.byId.get(row.mergedIntoId));
      else directory.add(row);
    }
    return directory;
  }

  add(person: KnownPerson) {
    this.byId.set(person.id, person);
    this.indexName(person);
    for (const contact of contactsOf(person)) {
      const key = this.byContact.has(contact) ? `${contact} ${fold(person.name)}` : contact;
      if (!this.byContact.has(key)) this.byContact.set(key, person);
    }
    return person;
  }

  withId(id: string | undefined) {
    return id ? this.byId.get(id) : undefined;
  }

  onlyOneNamed(name: string) {
    if (!this.byName) {
      this.byName = new Map();
      for (const [id, person] of this.byId) if (person?.id === id) this.indexName(person);
    }
    return this.byName.get(fold(name)) ?? undefined;
  }

  sharingAContact(person: Person) {
    return contactsOf(person)
      .map((contact) => this.byContact.get(contact))
      .find(Boolean);
  }

  /** The name must agree too: a couple often share a phone. */
  samePerson(person: Person) {
    const name = fold(person.name);
    return contactsOf(person)
      .flatMap((contact) => [this.byContact.get(contact), this.byContact.get(`${contact} ${name}`)])
      .find((holder) => holder && fold(holder.name) === name);
  }

  private indexName(person: KnownPerson) {
    if (!this.byName) return;
    const name = fold(person.name);
    this.byName.set(name, this.byName.has(name) ? null : person);
  }
}
