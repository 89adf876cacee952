import './notificationBanners.css';
import { useEffect, useState } from 'react';
import { NOTIFICATION_ACTIONS } from '../../src/constants/notifications';

const POLL_INTERVAL_MS = 250;

/** Stands in for the system's notification display. It shows the newest due notification. */
const NotificationBanners = ({ notifier }) => {
  const [notification, setNotification] = useState();

  useEffect(() => {
    const intervalId = setInterval(
      () => setNotification(notifier.getDisplayedNotifications().at(-1)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [notifier]);

  if (!notification) {
    return null;
  }
  return (
    <section className="notification-banner" aria-label="Notification">
      <button
        className="notification-content"
        onClick={() => notifier.pressNotification(notification)}
      >
        <span className="notification-title">{notification.title}</span>
        <span>{notification.body}</span>
      </button>
      <div className="notification-actions">
        {NOTIFICATION_ACTIONS[notification.sourceType].map(({ id, title }) => (
          <button
            key={id}
            onClick={() => notifier.pressNotification(notification, id)}
          >
            {title}
          </button>
        ))}
        <button onClick={() => notifier.cancel(notification.id)}>
          Dismiss
        </button>
      </div>
    </section>
  );
};

export default NotificationBanners;
