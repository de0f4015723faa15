<nav>
  <a href="help">Help</a>
  <a href="terms">Terms of use</a>
  <a href="privacy">Privacy notice</a>
</nav>
