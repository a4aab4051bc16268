import type { ServerContext } from '../../server-context';
import type { FileSelectionService } from '../files/file-selection.service';
import type { EventHub } from '../notifications/event-hub';
import type { NotificationService } from '../notifications/notification.service';
import type { TranscodeService } from '../playback/transcode.service';
import type { UserService } from '../users/user.service';
import { CircleEventService } from './circle-event.service';
import { CircleListService } from './circle-list.service';
import { CircleRepository } from './circle.repository';
import { CircleService } from './circle.service';
import { CommentService } from './comment.service';
import { FeedService } from './feed.service';
import { PostService } from './post.service';

interface CircleDependencies {
  eventHub: EventHub;
  fileSelection: FileSelectionService;
  media: { transcode: TranscodeService };
  notification: NotificationService;
  user: UserService;
}

/** Constructs the services of this feature. */
export class CircleServices {
  readonly event: CircleEventService;
  readonly list: CircleListService;
  readonly circle: CircleService;
  readonly feed: FeedService;
  readonly post: PostService;
  readonly comment: CommentService;

  constructor(context: ServerContext, dependencies: CircleDependencies) {
    const { eventHub, fileSelection, media, notification, user } = dependencies;
    const { database } = context;
    const repository = new CircleRepository(database);
    this.event = new CircleEventService(context, repository, eventHub, notification);
    this.list = new CircleListService(database);
    this.circle = new CircleService(context, repository, this.list, this.event, notification);
    this.feed = new FeedService(database, repository);
    this.post = new PostService(
      database,
      repository,
      this.event,
      this.feed,
      fileSelection,
      media.transcode,
    );
    this.comment = new CommentService(database, repository, this.event, user);
  }
}
