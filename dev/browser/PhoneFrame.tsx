/** Inside an iframe, the app's window dimensions and its modals are those of a phone too. */
export function PhoneFrame() {
  return (
    <main className="phone-frame">
      <iframe title="Crosspaws" src={window.location.href} />
      <span>Demo controls holds the test logins and the walk simulator.</span>
    </main>
  );
}
