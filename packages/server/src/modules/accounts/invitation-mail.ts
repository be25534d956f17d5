import {noteInvitationMail} from '@erp/domain';
import {
  isRefusedForGood,
  sendMail,
  systemActor,
  type Db,
  type JobHandler,
  type Mail,
  type Platform,
  type Tables,
} from '../../platform';

export interface InvitationMail extends Mail {
  /** The digest of its code. Jobs that 0.1.0 stored have none. */
  codeHash?: string;
}

function invitationWith(
  db: Db,
  codeHash: string,
): Promise<Tables['invitations'] | undefined> {
  return db
    .selectFrom('invitations')
    .selectAll()
    .where('hash', '=', codeHash)
    .executeTakeFirst();
}

/** Sends a sealed `InvitationMail`, and notes on its membership whether that failed. */
export function invitationMailJob(platform: Platform): JobHandler<string> {
  const {settings, secrets, database, writer} = platform;
  return {
    async run(sealed, stopping) {
      const {codeHash, ...mail} = secrets.unseal<InvitationMail>(sealed);
      if (!codeHash) {
        return sendMail(settings, mail, stopping);
      }
      const invitation = await invitationWith(database.reader, codeHash);
      // A code that has been replaced or revoked meanwhile would only mislead.
      if (!invitation) {
        return;
      }
      const {workspace_id: workspaceId, membership_id: id} = invitation;
      const note = (outcome: 'sent' | 'failed'): Promise<void> =>
        writer.write({workspaceId, actor: systemActor('Mail')}, async unit => {
          if (await invitationWith(await unit.transaction(), codeHash)) {
            await noteInvitationMail(unit, id, outcome);
          }
        });
      try {
        await sendMail(settings, mail, stopping);
      } catch (error) {
        stopping.throwIfAborted();
        await note('failed');
        if (!isRefusedForGood(error)) {
          throw error;
        }
        platform.log.warn({reason: String(error)}, 'An invitation was refused');
        return;
      }
      await note('sent');
    },
  };
}
