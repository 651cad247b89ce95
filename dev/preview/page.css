/* The page and the handset. A narrow window shows the app alone. */

@font-face {
  font-family: Inter-Regular;
  src: url('../../packages/mobile/src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../packages/mobile/src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../packages/mobile/src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../packages/mobile/src/assets/fonts/Inter-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --desk: light-dark(#ececf1, #0e0e10);
  --page: light-dark(#fcfcfc, #1c1c1e);
  --inset: light-dark(#efeff4, #2c2c2e);
  --line: light-dark(#e0e0e4, #38383a);
  --ink: light-dark(#1c1c1e, #fff);
  --quiet: light-dark(#5b5b5f, #aeaeb2);
  --accent: light-dark(#0761e0, #6cb4ff);
  --alarm: light-dark(#c4211a, #ff8a80);
}

body {
  margin: 0;
  background: var(--desk);
  color: var(--ink);
  font-family: Inter-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  box-sizing: border-box;
  height: 100dvh;
}
.handset {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
  background: var(--page);
}
.glass {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: clip;
  * {
    scrollbar-width: none;
  }
}
.status-strip {
  display: none;
  justify-content: space-between;
  padding: 14px 30px 6px;
  font: 14px Inter-SemiBold;
}
.alert-banner {
  position: absolute;
  inset: 6px 8px auto;
  padding: 12px 16px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--inset);
  box-shadow: 0 8px 28px #0004;
  color: inherit;
  font: 14px/1.35 Inter-Regular;
  text-align: left;
  cursor: pointer;
  strong {
    display: block;
    font: 15px/1.4 Inter-SemiBold;
  }
}
.time-input {
  width: 100%;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
}
.camera {
  width: 100%;
  height: 100%;
  font-family: Inter-Medium;
  path {
    transition: rotate 3s;
  }
}

@media (width >= 760px) {
  #root {
    padding: 24px;
  }
  .handset {
    width: 390px;
    max-height: 826px;
    height: calc(100% - 38px);
    padding-bottom: 18px;
    border: 10px solid light-dark(#1c1c1e, #48484a);
    border-radius: 52px;
  }
  .status-strip {
    display: flex;
  }
}
