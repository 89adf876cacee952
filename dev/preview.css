@font-face {
  font-family: RedditSans-Regular;
  src: url('../assets/fonts/RedditSans-Regular.ttf?inline');
}
@font-face {
  font-family: RedditSans-Medium;
  src: url('../assets/fonts/RedditSans-Medium.ttf?inline');
}
@font-face {
  font-family: RedditSans-SemiBold;
  src: url('../assets/fonts/RedditSans-SemiBold.ttf?inline');
}
@font-face {
  font-family: RedditSans-Bold;
  src: url('../assets/fonts/RedditSans-Bold.ttf?inline');
}

body {
  background: #e4e0d7;
  color: #111827;
  font: 15px/22px RedditSans-Regular;
}

/* Inputs and scroll views behave as they do on a phone. */
.device input,
.device textarea {
  outline: none;
}
.device textarea {
  field-sizing: content;
  resize: none;
}
.device * {
  scrollbar-width: none;
}

.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
}

.device {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
}
.device.framed {
  width: 390px;
  height: min(844px, 100dvh - 24px);
  border-radius: 44px;
  box-shadow:
    0 0 0 6px #111827,
    0 24px 60px rgb(60 50 30 / 30%);
}

.controls {
  width: 240px;
}
.controls h2 {
  margin: 20px 0 6px;
  font-family: RedditSans-Bold;
}
.controls a {
  display: block;
  margin-top: 4px;
  padding: 8px 14px;
  border-radius: 12px;
  background: #faf7f2;
}
.controls a[aria-current='true'] {
  background: #2f6f3f;
  color: #fff;
}

.time-input {
  padding: 20px;
  border-radius: 16px;
  background: var(--surface-alt);
  color: var(--foreground);
  font: 32px RedditSans-SemiBold;
  text-align: center;
}
