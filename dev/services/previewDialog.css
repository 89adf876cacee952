.system-dialog {
  min-width: 260px;
  padding: 20px;
  border-radius: 16px;
  font: 15px/22px system-ui;
  text-align: center;
}
.system-dialog h2 {
  font-weight: 600;
}
.system-dialog iframe {
  width: min(820px, 80vw);
  height: 70dvh;
  margin-top: 12px;
  padding: min(24px, 2vw);
  border: 1px solid #d1d5db;
}
.system-dialog button {
  min-height: 44px;
  margin: 12px 4px 0;
  padding: 0 20px;
  border-radius: 12px;
  background: #e5e7eb;
}
