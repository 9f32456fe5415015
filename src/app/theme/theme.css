@import '@ionic/angular/css/core.css';
@import '@ionic/angular/css/structure.css';
@import './tokens.css';
@import './ionic.css';
@import './text.css';
@import './layout.css';
@import './controls.css';
