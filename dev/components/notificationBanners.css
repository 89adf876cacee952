.notification-banner {
  position: absolute;
  inset: 12px 10px auto;
  z-index: 1000;
  overflow: hidden;
  border-radius: 22px;
  background: #2b3240;
  color: #fff;
  box-shadow: 0 10px 30px rgb(0 0 0 / 30%);
}

.notification-banner button:hover {
  background: rgb(255 255 255 / 8%);
}

.notification-content {
  display: grid;
  width: 100%;
  padding: 12px 16px;
  text-align: left;
  overflow-wrap: anywhere;
}

.notification-title,
.notification-actions {
  font-family: RedditSans-SemiBold;
}

.notification-actions {
  display: flex;
  border-top: 1px solid rgb(255 255 255 / 15%);
  color: #a9e5b8;
  font-size: 14px;
}

.notification-actions button {
  flex: auto;
  min-height: 44px;
}
