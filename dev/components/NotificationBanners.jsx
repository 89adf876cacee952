const NotificationBanners = () => null;

export default NotificationBanners;
