// The first use of each of these is slow. Here it happens while the app's code is still loading.
new Intl.DateTimeFormat(undefined, { dateStyle: 'full', timeStyle: 'short' }).format();
new Intl.NumberFormat().format(1000);
localStorage.getItem('revision');
