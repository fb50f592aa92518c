<!doctype html>
<html lang="en">
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>Zapas</title>
<link rel="icon" href="data:," />
<style>
	html, body, #root { height: 100%; margin: 0; }
	body { overflow: hidden; background: #0c0f17; }
	#root { display: flex; }
	* { scrollbar-width: none; }
</style>
<div id="root"></div>
<!-- No closing body tag: Expo would inject the production entry point before it. -->
<script src="/dev/index.bundle?platform=web&dev=true"></script>
