// As one file, so that each platform starts the server and loads the libraries once.
import "./suites/alerts";
import "./suites/screens";
import "./suites/start-up";
